import { getConfigOptions } from "@dfc/client/queries";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { Fault } from "../components/fault/Fault";
import { finishWithProvider, goToProvider, isBackFromProvider } from "../provider";
import { beginSession } from "../session";

export const SignInScreen = (): ReactElement => {
  const config = useQuery(getConfigOptions());
  const provider = config.data?.oidc;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
  });

  useEffect(() => {
    if (provider && isBackFromProvider()) mutate(() => finishWithProvider(provider));
  }, [provider, mutate]);

  return (
    <main className="column empty">
      <h1>Design Feedback console</h1>
      <p>For the staff who review reports and pay designers.</p>
      <button
        type="button"
        className="primary"
        disabled={!config.data || isPending}
        onClick={() =>
          mutate(() => (provider ? goToProvider(provider) : beginSession("local:moderator")))
        }
      >
        Sign in
      </button>
      <Fault error={config.error ?? error} />
    </main>
  );
};
