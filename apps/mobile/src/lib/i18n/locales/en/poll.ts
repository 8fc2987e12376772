export const poll = {
  title: "Poll",
  votes_one: "{{count}} vote",
  votes_other: "{{count}} votes",
  percent: "{{percent}}%",
  option: "{{label}}, {{votes}}, {{percent}}",
  timeLeft: "{{span}} left",
  final: "Final results",
  hint: "Tap an option to vote.",
  changeHint: "You can change your vote until the poll closes.",
  offline: "You’re offline. Reconnect to vote.",
  compare: "Compare",
  close: {
    action: "Close early",
    title: "Close this poll now?",
    message: "Voting ends and the results become final.",
    confirm: "Close the poll",
  },
};
