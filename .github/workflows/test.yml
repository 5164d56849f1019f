name: Test

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  test:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    container:
      # .ci/run installs Debian 12 packages, and its network tests create namespaces.
      image: node:24-bookworm
      options: --privileged
    steps:
      - uses: actions/checkout@v5
      - run: .ci/run
