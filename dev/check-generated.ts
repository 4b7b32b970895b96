// Runs `npm run generate`, and fails if it changed a file.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

const CLIENT_OUTPUT_DIRECTORY = "packages/client/src/api/generated";

function readGeneratedFiles(): Map<string, string> {
    const filePaths = [
        "server/openapi.json",
        "server/src/database/schema.generated.ts",
        ...readdirSync(CLIENT_OUTPUT_DIRECTORY).map((name) => `${CLIENT_OUTPUT_DIRECTORY}/${name}`),
    ];
    return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, "utf8")]));
}

const previousFiles = readGeneratedFiles();
execFileSync("npm", ["run", "--silent", "generate"], { stdio: "inherit" });

for (const [filePath, content] of readGeneratedFiles()) {
    if (content !== previousFiles.get(filePath)) {
        console.error(`${filePath} was stale and has been regenerated. Commit it.`);
        process.exitCode = 1;
    }
}
