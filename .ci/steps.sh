# Runs steps side by side, and prints each one's output in one piece when it ends.

steps_at_once=$(($(nproc) / 2 + 1))
declare -A running=()
failed=()

# Not `wait -n`, which misses a step that ended before the call.
reap_step() {
  local pid status=0
  while sleep 0.2; do
    for pid in "${!running[@]}"; do kill -0 "$pid" 2>/dev/null || break 2; done
  done
  wait "$pid" || status=$?
  echo "=== ${running[$pid]}"
  cat "$scratch/${running[$pid]}.log"
  if ((status != 0)); then failed+=("${running[$pid]}"); fi
  unset "running[$pid]"
}

step() {
  local name=$1
  shift
  while ((${#running[@]} >= steps_at_once)); do reap_step; done
  # Job control gives the step a process group, so that it can be stopped with its children.
  set -m
  (
    trap 'echo "Took $SECONDS s."' EXIT
    SECONDS=0
    "$@"
  ) </dev/null >"$scratch/$name.log" 2>&1 &
  set +m
  running[$!]=$name
}

finish_steps() {
  while ((${#running[@]} > 0)); do reap_step; done
  if ((${#failed[@]} > 0)); then
    printf 'Failed: %s\n' "${failed[@]}"
    exit 1
  fi
}

stop_steps() {
  for pid in "${!running[@]}"; do kill -- "-$pid" 2>/dev/null || true; done
}
