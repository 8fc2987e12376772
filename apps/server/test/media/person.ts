import { beforeAll } from "vitest";

/** One signed-in person for the tests of a file. */
export const sharedPerson = (community) => {
  const person = {} as Awaited<ReturnType<typeof community.join>>;
  beforeAll(async () => {
    Object.assign(person, await community.join());
  });
  return person;
};
