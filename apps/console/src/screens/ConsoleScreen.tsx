import { type ReactElement, useState } from "react";
import { leave } from "../session";
import { DecisionsScreen } from "./DecisionsScreen";
import { PayoutsScreen } from "./PayoutsScreen";
import { QueueScreen } from "./QueueScreen";

const SECTIONS = { Queue: QueueScreen, Decisions: DecisionsScreen, Payouts: PayoutsScreen };
type SectionName = keyof typeof SECTIONS;

export const ConsoleScreen = (): ReactElement => {
  const [shown, setShown] = useState<SectionName>("Queue");
  const Section = SECTIONS[shown];
  return (
    <>
      <header className="bar row spread">
        <h1>Console</h1>
        <nav className="row">
          {(Object.keys(SECTIONS) as SectionName[]).map((name) => (
            <button
              key={name}
              type="button"
              aria-current={name === shown}
              onClick={() => setShown(name)}
            >
              {name}
            </button>
          ))}
        </nav>
        <button type="button" onClick={leave}>
          Sign out
        </button>
      </header>
      <main className="page">
        <Section />
      </main>
    </>
  );
};
