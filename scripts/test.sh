#!/usr/bin/env bash
set -euo pipefail
bash scripts/install-test-tools.sh
bash scripts/side-by-side.sh 3 'browser: npm run -s test:e2e' 'jest: npm run -s test:unit' \
  'types: npm run -s typecheck' 'lint: npm run -s lint'
