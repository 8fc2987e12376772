export { OnboardingScreen as default } from "@/pages/auth/screens/OnboardingScreen";
