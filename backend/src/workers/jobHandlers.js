import * as grading from "../modules/assessments/grading.service.js";
import * as auth from "../modules/auth/auth.service.js";
import * as pathAdvice from "../modules/paths/pathAdvice.service.js";
import * as resumeParsing from "../modules/resumes/resumeParsing.service.js";
import * as suggestionReading from "../modules/suggestions/suggestionReading.service.js";
import * as jobTypes from "../queues/jobTypes.js";

/** `handle` is called with the context and the job's payload, and must be safe to repeat. */
export const JOB_HANDLERS = [
  { ...jobTypes.GRADE_ASSESSMENTS, handle: grading.gradeAbandonedAssessments },
  { ...jobTypes.PARSE_RESUME, handle: resumeParsing.parseResume },
  { ...jobTypes.PURGE_SIGN_INS, handle: auth.purgeExpiredSignIns },
  { ...jobTypes.READ_DOCUMENT_PART, handle: suggestionReading.readNextPart },
  { ...jobTypes.REQUEUE_RESUMES, handle: resumeParsing.requeueUnparsedResumes },
  { ...jobTypes.WRITE_PATH_ADVICE, handle: pathAdvice.writeAdvice },
];
