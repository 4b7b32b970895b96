import { runEntryPoint } from "../operator-error.ts";
import { runCommand } from "./run-command.ts";

await runEntryPoint(async () => {
    process.stdout.write(`${await runCommand(process.argv.slice(2), process.env)}\n`);
});
