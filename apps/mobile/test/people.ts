export const person = (handle, changes = {}) => ({
  id: `id-of-${handle}`,
  handle,
  avatarUrl: null,
  isDesigner: false,
  level: "newcomer",
  ...changes,
});

export const ME = {
  ...person("tester"),
  bio: "",
  styles: [],
  stores: [],
  createdAt: "2027-01-01T00:00:00.000Z",
  followerCount: 0,
  followingCount: 0,
  isFollowing: false,
  designer: null,
  isNew: false,
  isStaff: false,
  cacheStamp: "",
};
