import { lazy, Suspense } from "react";

// The dev server bundles both branches of a `require`, but an `import()` only when it runs.
const PhonePager = lazy(async () => {
  const pagerModule = await import("@stepwell/mobileapp/src/services/phonePager");
  return { default: pagerModule.PhonePager };
});

export function LazyPhonePager(pagerProps) {
  return (
    <Suspense>
      <PhonePager {...pagerProps} />
    </Suspense>
  );
}
