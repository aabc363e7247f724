import { isExpired } from "@stepwell/rules/credentials/checkCertification.js";
import { formatMonth } from "@stepwell/rules/months.js";
import { getRegionName } from "@stepwell/rules/regions.js";
import Award from "lucide-react-native/icons/award";
import Briefcase from "lucide-react-native/icons/briefcase";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { joinFacts } from "../../utils/format";
import { CertificationFields, EducationFields, RoleFields } from "./EntryFields";

function formatValidity(certification) {
  const { issuedOn, expiresOn } = certification;
  if (!expiresOn) return formatMonth(issuedOn);
  return `${isExpired(certification, new Date()) ? "Expired" : "Until"} ${formatMonth(expiresOn)}`;
}

/**
 * How each section of a resume's profile is listed and edited. `getFormValues` also takes the empty
 * object of a new entry.
 */
export const ENTRY_SECTIONS = {
  roles: {
    icon: Briefcase,
    addLabel: "Add a role",
    editLabel: "Edit role",
    emptyTitle: "No roles found",
    purpose: "Your roles and their dates are checked against the experience that a job asks for.",
    Fields: RoleFields,
    getTitle: (role) => role.title,
    getDetails: ({ employer, start, end }) =>
      joinFacts([employer, joinFacts([start, end].map(formatMonth), " – ") || "No dates"], "\n"),
    getFormValues: ({ title = "", employer, start, end }) => ({
      title,
      employer,
      start: formatMonth(start),
      end: formatMonth(end),
    }),
  },
  education: {
    icon: GraduationCap,
    addLabel: "Add education",
    editLabel: "Edit education",
    emptyTitle: "No education found",
    purpose: "Your degrees and diplomas are checked against those that a job asks for.",
    Fields: EducationFields,
    getTitle: (entry) => entry.degree ?? entry.institution,
    getDetails: ({ degree, institution, year, inProgress }) =>
      joinFacts([degree && institution, year, inProgress && "In progress"]),
    getFormValues: ({ degree, institution, year, inProgress = false }) => ({
      degree,
      institution,
      year: String(year ?? ""),
      inProgress,
    }),
  },
  certifications: {
    icon: Award,
    addLabel: "Add a certification",
    editLabel: "Edit certification",
    emptyTitle: "No certifications found",
    purpose: "Your certifications and licenses are checked against those that a job asks for.",
    Fields: CertificationFields,
    getTitle: (certification) => certification.name,
    getDetails: (certification) =>
      joinFacts([
        certification.issuer,
        getRegionName(certification.region),
        formatValidity(certification),
      ]),
    getFormValues: ({ name = "", issuer, region, issuedOn, expiresOn }) => ({
      name,
      issuer,
      region: region ?? "",
      issuedOn: formatMonth(issuedOn),
      expiresOn: formatMonth(expiresOn),
    }),
  },
};
