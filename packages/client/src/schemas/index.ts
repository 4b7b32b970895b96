export * from "../api/generated/schemas";
