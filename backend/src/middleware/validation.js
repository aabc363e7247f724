import querystring from "node:querystring";
import express from "express";
import { z } from "zod";
import { ApiError, createNotFoundError } from "../apiError.js";

const uuidSchema = z.guid();

/** PostgreSQL stores neither NUL characters nor unpaired surrogates. */
function sanitizeString(_key, value) {
  return typeof value === "string" ? value.replaceAll("\0", "").toWellFormed() : value;
}

export const parseJsonBody = express.json({ limit: "512kb", reviver: sanitizeString });

export function parseQueryString(query) {
  return querystring.parse(query ?? "", "&", "=", {
    decodeURIComponent: (part) => sanitizeString(null, querystring.unescape(part)),
  });
}

function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(400, "invalid_input", issue.message, { field: issue.path.join(".") });
}

/** Replaces `request.body` with its parsed value. */
export function checkBody(schema) {
  return (request, _response, next) => {
    request.body = parseInput(schema, request.body);
    next();
  };
}

/** Sets `request.validQuery`, since Express makes `request.query` read-only. */
export function checkQuery(schema) {
  return (request, _response, next) => {
    request.validQuery = parseInput(schema, request.query);
    next();
  };
}

/** For `router.param`: a malformed id answers 404, like any id that the user doesn't own. */
export function checkUuid(_request, _response, next, value) {
  if (!uuidSchema.safeParse(value).success) throw createNotFoundError("record");
  next();
}

/** Like `checkUuid`, for the id of a skill or a provider. */
export function checkContentId(_request, _response, next, value) {
  if (!/^[\w-]+$/.test(value)) throw createNotFoundError("record");
  next();
}
