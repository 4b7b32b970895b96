import type { z } from "zod";

import type { Config, Environment } from "../config.ts";
import type { ServerContext } from "../context.ts";

import { parseArgs } from "node:util";

import { parseConfig } from "../config.ts";
import { createServer } from "../create-server.ts";
import { createDependencies } from "../dependencies.ts";
import { OperatorError } from "../operator-error.ts";

interface CommandDefinition<Schema extends z.ZodObject> {
    name: string;
    summary: string;
    /** Each key is an option that takes a value: `--key <value>`. */
    options: Schema;
    /** Returns the text for standard output. */
    run: (config: Config, options: z.output<Schema>) => Promise<string>;
}

interface Command {
    execute: (commandArguments: string[], environment: Environment) => Promise<string>;
    name: string;
    summary: string;
    usage: string;
}

export function defineCommand<Schema extends z.ZodObject>({
    name,
    options,
    run,
    summary,
}: CommandDefinition<Schema>): Command {
    const optionNames = Object.keys(options.shape);
    const usage = [
        name,
        ...optionNames.map((optionName) => `--${optionName} <${optionName}>`),
    ].join(" ");
    return {
        name,
        summary,
        usage,
        execute(commandArguments, environment) {
            const result = options.safeParse(parseOptions(commandArguments, optionNames, usage));
            if (!result.success) {
                const lines = result.error.issues.map(
                    (issue) => `--${issue.path.join(".")}: ${issue.message}`,
                );
                throw new OperatorError([...lines, `Usage: ${usage}`].join("\n"));
            }
            return run(parseConfig(environment), result.data);
        },
    };
}

/** Runs `callback` with the server's modules, without listening or working on jobs. */
export async function runWithContext(
    config: Config,
    callback: (context: ServerContext) => Promise<string>,
): Promise<string> {
    const server = await createServer(
        await createDependencies({ ...config, MULTI_PROCESS: false }),
    );
    try {
        return await callback(server.context);
    } finally {
        await server.stop();
    }
}

function parseOptions(commandArguments: string[], optionNames: string[], usage: string): object {
    const options = Object.fromEntries(
        optionNames.map((name) => [name, { type: "string" } as const]),
    );
    try {
        return parseArgs({ args: commandArguments, options }).values;
    } catch (error) {
        throw new OperatorError(
            `${error instanceof Error ? error.message : String(error)}\nUsage: ${usage}`,
        );
    }
}
