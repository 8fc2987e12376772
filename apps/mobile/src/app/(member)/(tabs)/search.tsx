export { SearchScreen as default } from "@/pages/search/screens/SearchScreen";
