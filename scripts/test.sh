#!/usr/bin/env bash
set -euo pipefail
bash scripts/install-test-tools.sh
npm run lint
npm run typecheck
npm run test:unit
npm run test:e2e
