import { type ReactElement, useState } from "react";
import { type Subject, titleOf } from "../../cases";
import { CaseDetail } from "../case-detail/CaseDetail";

type CaseBrowserProps<Item> = {
  items: Item[];
  keyOf: (item: Item) => string;
  describe: (item: Item) => string;
  /** Its reports still wait for an answer. */
  isOpen: boolean;
};

/**
 * A narrow list beside the item chosen from it, or on a phone one of the two. Nothing is ever
 * chosen for the moderator, so a stray click after a decision can't decide another case.
 */
export const CaseBrowser = <Item extends Subject>({
  items,
  keyOf,
  describe,
  isOpen,
}: CaseBrowserProps<Item>): ReactElement => {
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = items.find((item) => keyOf(item) === chosenKey);
  return (
    <div className="split">
      <div className={chosen ? "items wide-only" : "items"}>
        {items.map((item) => (
          <button
            key={keyOf(item)}
            type="button"
            className="item"
            aria-current={item === chosen}
            onClick={() => setChosenKey(keyOf(item))}
          >
            <span className="clipped">{titleOf(item)}</span>
            <small className="label">{describe(item)}</small>
          </button>
        ))}
      </div>
      {chosen ? (
        <CaseDetail
          key={chosenKey}
          subject={chosen}
          isOpen={isOpen}
          onClose={() => setChosenKey(undefined)}
        />
      ) : (
        <p className="empty wide-only">Choose a case from the list.</p>
      )}
    </div>
  );
};
