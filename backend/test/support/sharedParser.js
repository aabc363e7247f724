import { createResumeParser } from "../../src/reading/isolation/resumeParser.js";

let parser = null;

/**
 * The real parser, started on first use and shared by the test files of one worker, since a start
 * costs seconds. Its process exits with the worker.
 */
export const sharedParser = {
  parse(buffer, options) {
    parser ??= createResumeParser();
    return parser.parse(buffer, options);
  },
  close: async () => {},
};
