export const auth = { signIn: "Sign in" };
