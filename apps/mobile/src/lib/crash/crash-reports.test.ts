const load = (hasFirebase) => {
  const firebase = {
    getCrashlytics: jest.fn(() => "instance"),
    setUserId: jest.fn(),
    recordError: jest.fn(),
  };
  const loadFirebase = jest.fn(() => firebase);
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig: { extra: { hasFirebase } } }));
  jest.doMock("@react-native-firebase/crashlytics", loadFirebase);
  return { ...require("./crash-reports"), firebase, loadFirebase };
};

test("sends errors and the user's id, and forgets the id at sign-out", () => {
  const { setCrashUser, reportCrash, firebase } = load(true);
  expect(firebase.getCrashlytics).toHaveBeenCalled();
  const error = new Error("broken");
  setCrashUser("user-1");
  reportCrash(error);
  setCrashUser(undefined);
  expect(firebase.recordError.mock.calls).toEqual([["instance", error]]);
  expect(firebase.setUserId.mock.calls).toEqual([
    ["instance", "user-1"],
    ["instance", ""],
  ]);
});

test("never loads Firebase when it is not configured", () => {
  const { setCrashUser, reportCrash, loadFirebase } = load(false);
  setCrashUser("user-1");
  reportCrash(new Error("broken"));
  expect(loadFirebase).not.toHaveBeenCalled();
});
