import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { ConsoleScreen } from "./screens/ConsoleScreen";
import { SignInScreen } from "./screens/SignInScreen";
import { hasToken } from "./session";
import "./styles.css";
import { createRoot } from "react-dom/client";

const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

createRoot(document.getElementById("root") as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    {hasToken() ? <ConsoleScreen /> : <SignInScreen />}
  </QueryClientProvider>,
);
