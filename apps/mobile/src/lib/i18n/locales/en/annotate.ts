export const annotate = {
  photos: "Photos",
  photoOf: "Photo {{number}} of {{total}}",
  open: "Open annotated photo {{number}} of {{total}}",
  picture_one: "Photo with {{count}} annotation",
  picture_other: "Photo with {{count}} annotations",
  pin: "Pin {{number}}",
  pinWithNote: "Pin {{number}}: {{summary}}",
  paintCode: "colour {{code}}",
  noNote: "No note",
  hide: "Hide annotations",
  show: "Show annotations",
};
