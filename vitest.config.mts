import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    setupFiles: ["test/setup.ts"],
    testTimeout: 60_000,
    maxWorkers: "100%",
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{packages,modules,plugins,dev,test,bench}/**/*.test.ts"] },
      },
      // These read what `npm run test:phone` generates first.
      { extends: true, test: { name: "phone", include: ["test/phone/*.audit.ts"] } },
    ],
  },
});
