import { defineConfig } from "orval";

const input = "../../server/openapi.json";

export default defineConfig({
    endpoints: {
        input,
        output: {
            target: "src/api/generated/endpoints.ts",
            client: "axios",
            override: { title: () => "Endpoints" },
        },
    },
    schemas: {
        input,
        output: {
            target: "src/api/generated/schemas.ts",
            client: "zod",
            override: {
                zod: {
                    generate: {
                        body: true,
                        query: true,
                        param: false,
                        header: false,
                        response: false,
                    },
                },
            },
        },
    },
});
