import { CertificationFormScreen } from "./CertificationFormScreen";
import { CertificationScreen } from "./CertificationScreen";

export const certificationRoutes = [
  {
    name: "Certification",
    path: "certifications/:certificationId",
    component: CertificationScreen,
  },
  { name: "CertificationForm", path: "certifications/form", component: CertificationFormScreen },
];
