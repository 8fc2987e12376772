export const auth = {
  question: "Stuck on a room?",
  answer: "Ask.",
  pitch:
    "Post a photo or a poll. Friends, the community and designers pin their advice right on it.",
  signIn: "Sign in",
  continue: "Continue",
  providerFailed: "The sign-in service didn’t finish signing you in. Try again.",
  standIn: {
    open: "Be someone else",
    name: "Name",
    hint: "This server is in local mode, where each name is an account. A new name makes a new one.",
  },
  onboarding: {
    title: "Make yourself at home",
    intro:
      "Choose a handle, then what you like. Your feed starts from there, and you can change it all later.",
    handle: "Handle",
    handleHint: "{{min}} to {{max}} characters: a–z, digits and _.",
    styles: "Styles you love",
    stores: "Favourite stores",
  },
};
