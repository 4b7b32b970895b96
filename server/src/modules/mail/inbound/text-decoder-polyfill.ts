import { TextDecoder } from "@exodus/bytes/encoding.js";

// The TextDecoder of Node 20 reads windows-1252 as Latin-1 and loses "€". postal-mime has no option
// for a decoder, so the conforming one has to be the global.
Object.assign(globalThis, { TextDecoder });
