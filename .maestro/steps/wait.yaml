# Lets SECONDS pass, for when the app is out of sight and there is nothing to wait for.
appId: app.wrenkeep.notebook
---
- evalScript: ${output.until = Date.now() + SECONDS * 1000}
- repeat:
    while:
      true: ${Date.now() < output.until}
    commands:
      - waitForAnimationToEnd
