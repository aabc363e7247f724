import { NotFoundState, QueryView, Screen } from "../../components";
import { useCertifications } from "../../hooks/useCertifications";
import { CertificationForm } from "./CertificationForm";

/** Edits `certificationId`, or adds one: blank, or from the resume's entry `suggestionName`. */
export function CertificationFormScreen({ route }) {
  const { certificationId, suggestionName } = route.params ?? {};
  const query = useCertifications();
  const title = certificationId ? "Edit certification" : "Add a certification";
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
