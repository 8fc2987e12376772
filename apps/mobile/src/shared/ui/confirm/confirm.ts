import { create } from "zustand";

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
};

type OpenQuestion = Question & { answer: (isConfirmed: boolean) => void };

export const useOpenQuestion = create<{ question?: OpenQuestion }>(() => ({}));

/** Asks in a dialog, on the web too, where `Alert` does nothing. Dismissing it answers no. */
export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useOpenQuestion.getState().question?.answer(false);
    const answer = (isConfirmed: boolean): void => {
      useOpenQuestion.setState({ question: undefined });
      resolve(isConfirmed);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
