export const settings = {
  title: "Settings",
  you: "You",
  interests: "Interests",
  noInterests: "Choose the styles and stores that shape your feed",
  interestsIntro: "For you shows dilemmas that share these styles and stores, closest first.",
  designer: "Designer settings",
  designerOn: "Price, turnaround and earnings",
  designerOff: "Get paid for your feedback",
  theme: "Theme",
  themes: { dark: "Dark", light: "Light", automatic: "Automatic" },
  language: "Language",
  safety: "Safety",
  blocked: "Blocked people",
  contact: "Contact the operator",
  noContact: "This server hasn’t published a contact",
  contactFailed: "No app on this device can open that address.",
  account: "Signed in as @{{handle}}",
  deleteAccount: "Delete account",
  signOut: "Sign out",
  rules: {
    title: "Community rules",
    kind: {
      title: "Talk about the room, not the person",
      body: "Be honest and be kind. Insults, threats, hate and sexual content are not tolerated.",
    },
    own: {
      title: "Post what is yours to post",
      body: "Use your own photos and videos, or ones that you have permission to share.",
    },
    privacy: {
      title: "Protect people’s homes",
      body: "We remove the location from every file. Keep house numbers, post and other people’s faces out of the frame, and never share someone’s address.",
    },
    spam: {
      title: "No spam",
      body: "Recommend a product only when it answers the question, and say so if you gain from it.",
    },
    paid: {
      title: "Keep your word",
      body: "A designer who accepts a request delivers their own work, on time. Don’t trade marks, credits or ratings.",
    },
    report: {
      title: "Report and block",
      body: "Report whatever breaks these rules, and block anyone that you don’t want to hear from. Moderators hide content and suspend accounts.",
    },
  },
};
