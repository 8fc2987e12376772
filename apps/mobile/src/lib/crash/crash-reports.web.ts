// Crashlytics has no web version, so the web build reports nothing.
export const setCrashUser = (_userId: string | undefined): void => {};
export const reportCrash = (_error: Error): void => {};
