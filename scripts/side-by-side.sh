#!/usr/bin/env bash
# Usage: side-by-side.sh AT_ONCE 'name: command'...
# Runs every stage, whatever fails, with its name before each line of its output. Ends with a table of results.
set -euo pipefail

RESULTS=$(mktemp)
trap 'rm "$RESULTS"' EXIT

run_stage() {
  local name=${1%%: *} verdict=passed
  { time bash -eo pipefail -c "${1#*: }"; } 2>&1 |
    while IFS= read -r line || [ -n "$line" ]; do printf '[%s] %s\n' "$name" "$line"; done
  [ "${PIPESTATUS[0]}" = 0 ] || verdict=FAILED
  printf '%s %5d s  %s\n' $verdict $SECONDS "$name" >>"$RESULTS"
  [ $verdict = passed ]
}
export -f run_stage
export RESULTS TIMEFORMAT='CPU: %0U s user, %0S s system'

status=0
printf '%s\0' "${@:2}" | xargs -0 -n 1 -P "$1" bash -c 'run_stage "$0"' || status=1
echo
cat "$RESULTS"
exit $status
