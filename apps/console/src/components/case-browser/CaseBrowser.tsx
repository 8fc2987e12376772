import { type ReactElement, useState } from "react";
import { CaseDetail, type Subject } from "../case-detail/CaseDetail";

type CaseBrowserProps<Item> = {
  items: [Item, ...Item[]];
  keyOf: (item: Item) => string;
  describe: (item: Item) => string;
};

/** A narrow list beside the item chosen from it. */
export const CaseBrowser = <Item extends Subject>({
  items,
  keyOf,
  describe,
}: CaseBrowserProps<Item>): ReactElement => {
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = items.find((item) => keyOf(item) === chosenKey) ?? items[0];
  return (
    <div className="split">
      <div className="items">
        {items.map((item) => (
          <button
            key={keyOf(item)}
            type="button"
            className="item"
            aria-current={item === chosen}
            onClick={() => setChosenKey(keyOf(item))}
          >
            <span>{item.content ? item.content.text || `@${item.content.handle}` : "Deleted"}</span>
            <small className="label">{describe(item)}</small>
          </button>
        ))}
      </div>
      <CaseDetail key={keyOf(chosen)} subject={chosen} />
    </div>
  );
};
