/** Every screen's address. Pass one to `router.push`, a `Link` or `shareLink`. */
export const paths = {
  home: "/",
  search: "/search",
  designers: "/designers",
  notifications: "/notifications",
  profile: "/profile",
  compose: "/compose",
  drafts: "/drafts",
  camera: "/camera",
  dilemma: (id: string) => `/dilemmas/${id}` as const,
  person: (id: string) => `/people/${id}` as const,
  reputation: (id: string) => `/people/${id}/reputation` as const,
  request: (id: string) => `/requests/${id}` as const,
  deliver: (id: string) => `/requests/${id}/deliver` as const,
  newRequest: (designerId: string, dilemmaId?: string) =>
    `/requests/new?designerId=${designerId}${dilemmaId ? `&dilemmaId=${dilemmaId}` : ""}` as const,
  settings: "/settings",
  interests: "/settings/interests",
  communityRules: "/settings/rules",
  designerSettings: "/settings/designer",
  blockedPeople: "/settings/blocked",
  deleteAccount: "/settings/delete-account",
} as const;
