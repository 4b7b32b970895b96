import { tsImport } from "tsx/esm/api";

// Jest's own transform would compile the `import.meta` of the imported module for a phone.
export default async function startSharedServer() {
    const { setup } = await tsImport("@kontor/testing/global-setup", import.meta.url);
    globalThis.stopSharedServer = await setup();
}
