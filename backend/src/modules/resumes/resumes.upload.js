import { FILE_TOO_LARGE_MESSAGE, MAX_RESUME_BYTES } from "@stepwell/rules/limits.js";
import multer from "multer";
import { ApiError } from "../../apiError.js";

const parseMultipartBody = multer({
  defParamCharset: "utf8",
  limits: { fileSize: MAX_RESUME_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single("file");

/** Reads the multipart field `file` into memory as `request.file`; nothing is written to disk. */
export function receiveFile(request, response, next) {
  parseMultipartBody(request, response, (error) => {
    if (error?.code === "LIMIT_FILE_SIZE") {
      next(new ApiError(413, "file_too_large", FILE_TOO_LARGE_MESSAGE));
    } else if (error || !request.file) {
      next(new ApiError(400, "file_missing", "The file didn't arrive. Choose it again."));
    } else {
      next();
    }
  });
}
