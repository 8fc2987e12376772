import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { DILEMMA, POLL, publish } from "#test/dilemmas";
import { upload } from "#test/media";
import { pay } from "#test/requests";
import { DELIVERED_PIN, populate } from "./populate";

const SEED = 11;
const TRIES_PER_PLACE = 8;

const { paths } = JSON.parse(
  readFileSync(new URL("../../../../packages/client/openapi.json", import.meta.url), "utf8"),
);
const OPERATIONS = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

const oddText = fc.constantFrom(
  ...["", " ", "-1", "1.5", "1e99", "NaN", "null", "%", "\\", "'", '"', "&", ":*", "_", "é🛋"],
  ...["x".repeat(1001), "constructor", "0000-01-01T00:00:00.000Z", "2027-02-30T00:00:00.000Z"],
  "00000000-0000-0000-0000-000000000000",
);
const oddNumber = fc.constantFrom(-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324);
const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom(null, undefined, true, [], [[]], [null], {}),
);
/** Tried in every place, since the database can store neither. */
const UNSTORABLE = ["nul\0text", "lone \ud800 half"];

/** Well encoded, so that the sort key inside it is read. */
const oddCursor = fc
  .array(fc.oneof(oddNumber, oddNumber, oddText, fc.uuid(), fc.constantFrom(new Date(0), "\0")), {
    minLength: 1,
    maxLength: 3,
  })
  .chain((key) =>
    fc.constantFrom(key, [...key.slice(0, 2), "ffffffff-ffff-ffff-ffff-ffffffffffff"]),
  )
  .map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));

const community = sharedCommunity();

const setScene = async () => {
  const scene = await populate(community.join);
  const { owner, designer } = scene;
  const open = await pay(owner, designer, await publish(owner));
  return {
    ...scene,
    open,
    spare: await upload(owner),
    moderator: await community.join("moderator"),
  };
};

/** A body that would be accepted, so that spoiling one value of it reaches past the first check. */
const bodyFor = ({ path, requestBody }, { designer, dilemma, photo, advice, spare }) => {
  const media = [{ id: spare.id, caption: "A caption" }];
  const option = { label: "Sage", swatch: "#aabbcc", mediaId: null };
  const known = {
    ...DILEMMA,
    media,
    brief: { budget: "500" },
    poll: { ...POLL, question: "Which?", options: [option, POLL.options[0]] },
    pin: { mediaId: photo.id, x: 0.5, y: 0.5 },
    images: [{ mediaId: photo.id, annotations: [DELIVERED_PIN] }],
    ...{ parentId: advice.id, optionId: dilemma.poll.options[0].id, avatarMediaId: spare.id },
    ...{ dilemmaId: dilemma.id, designerId: designer.id, store: "sandbox", rating: 4 },
    ...{ isDesigner: true, accepting: true, priceTierId: "tier_2", turnaroundDays: 3 },
    ...{ targetType: "comment", targetId: advice.id, reason: "spam", action: "dismiss" },
    ...{ kind: "photo", byteSize: 10, status: "in_progress", ids: [advice.id], advanceSeconds: 0 },
    ...{ id: undefined, isResult: false, keepPrivate: false, credential: "local:someone" },
  };
  if (path === "/dilemmas/{id}") known.poll = undefined;
  const names = Object.keys(requestBody?.content["application/json"]?.schema.properties ?? {});
  const word = `w${randomUUID().slice(0, 8)}`;
  return Object.fromEntries(names.map((name) => [name, name in known ? known[name] : word]));
};

/** Who may call the route, and what its path names. */
const castFor = ({ path }, scene) => {
  const isDesigners = /accept|decline|deliver|ledger|me\/designer/.test(path);
  const request = path.endsWith("rating") ? scene.delivered : scene.open;
  const { dilemma, advice, designer, photo, unpaid } = scene;
  const subjects = {
    dilemmas: dilemma,
    polls: dilemma.poll,
    comments: advice,
    orders: unpaid,
    requests: request,
    media: photo,
  };
  const subject = subjects[/(\w+)\/\{/.exec(path)?.[1]] ?? designer;
  const member = isDesigners ? designer : scene.owner;
  return { caller: path.startsWith("/moderation") ? scene.moderator : member, id: subject.id };
};

/** For each value at any depth, a function that gives the whole with that value replaced. */
const placesIn = (whole) => [
  (odd) => odd,
  ...Object.entries(typeof whole === "object" ? (whole ?? {}) : {}).flatMap(([key, part]) =>
    placesIn(part).map(
      (put) => (odd) => Object.assign(structuredClone(whole), { [key]: put(odd) }),
    ),
  ),
];

const malformedCalls = (operation, id, body) => {
  let seed = SEED + OPERATIONS.indexOf(operation) * 1000;
  const some = (values, numRuns = TRIES_PER_PLACE) => fc.sample(values, { seed: seed++, numRuns });
  const inUrl = (text) => encodeURIComponent(text.toWellFormed());
  const pathWith = (value) => operation.path.replace(/\{\w+\}/, value);
  const path = pathWith(id);
  const hasBody = operation.method !== "get";
  const json = hasBody ? JSON.stringify(body) : undefined;
  const queryNames = (operation.parameters ?? []).flatMap((each) =>
    each.in === "query" ? each.name : [],
  );

  return [
    ...(path === operation.path ? [] : [...UNSTORABLE, ...some(oddText)]).map((odd) => [
      pathWith(inUrl(odd)),
      json,
    ]),
    ...queryNames.flatMap((name) =>
      [...UNSTORABLE, ...(name === "cursor" ? some(oddCursor, 60) : some(oddText))]
        .map(inUrl)
        .concat("%ff", `a&${name}=b`)
        .map((odd) => [`${path}?${name}=${odd}`, json]),
    ),
    ...(hasBody ? ["{", "\0", '{"a":1e999}'] : []).map((broken) => [path, broken]),
    ...(hasBody ? placesIn(body) : []).flatMap((put) =>
      [...UNSTORABLE, ...some(oddValue)].map((odd) => [path, JSON.stringify(put(odd))]),
    ),
    [`${path}?unknown=%00`, json],
  ];
};

let sceneForReads: ReturnType<typeof setScene>;

test.each(OPERATIONS)("$method $path answers malformed values with no 5xx", async (operation) => {
  sceneForReads ??= setScene();
  const scene = await (operation.method === "get" ? sceneForReads : setScene());
  const { caller, id } = castFor(operation, scene);
  const failures = [];
  for (const [path, body] of malformedCalls(operation, id, bodyFor(operation, scene))) {
    const { status } = await caller.try[operation.method](path, body);
    if (status >= 500) failures.push(`${status} ${path} ${body}`.slice(0, 600));
  }
  expect(failures).toEqual([]);
});
