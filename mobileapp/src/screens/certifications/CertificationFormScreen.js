import { NotFoundState, QueryView, Screen, Skeleton } from "../../components";
import { useCertifications } from "../../hooks/useCertifications";
import { useCourse } from "../../hooks/useCourses";
import { CertificationForm } from "./CertificationForm";

const ADD_TITLE = "Add a certification";

/**
 * Edits `certificationId`, or adds one: blank, from the resume's entry `suggestionName`, or from
 * the catalog's entry `courseId` with its `name` and `issuer`.
 */
export function CertificationFormScreen({ route: { params } }) {
  return params?.courseId ? (
    <CatalogCertificationForm {...params} />
  ) : (
    <AccountCertificationForm {...params} />
  );
}

function CatalogCertificationForm({ courseId, name, issuer }) {
  // Only the skills need the request, so the form still opens offline.
  const { data: course, isLoading } = useCourse(courseId);
  if (isLoading) {
    return (
      <Screen title={ADD_TITLE}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <CertificationForm
      title={ADD_TITLE}
      initialValues={{ name, issuer, skills: course?.skills }}
      draftKey={`certification.${courseId}`}
    />
  );
}

function AccountCertificationForm({ certificationId, suggestionName }) {
  const query = useCertifications();
  const title = certificationId ? "Edit certification" : ADD_TITLE;
  const initialValues = certificationId
    ? query.data?.items.find(({ id }) => id === certificationId)
    : query.data?.suggestions.find(({ name }) => name === suggestionName);

  const isUnavailable = certificationId ? !initialValues : Boolean(suggestionName) && !query.data;
  if (isUnavailable) {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => <NotFoundState />}</QueryView>
      </Screen>
    );
  }
  return (
    <CertificationForm
      title={title}
      initialValues={initialValues}
      draftKey={`certification.${certificationId ?? suggestionName ?? "new"}`}
    />
  );
}
