import { MAX_RESUME_BYTES } from "@stepwell/rules/limits.js";
import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Text } from "../../src/components";
import { useAnalysis } from "../../src/hooks/useAnalyses";
import { ResumeList } from "../../src/screens/resumes/ResumeList";
import { ResumeUploadScreen } from "../../src/screens/resumes/ResumeUploadScreen";
import { accountStore } from "../../src/services/localStores";
import { pickResumeFile } from "../../src/services/resumePicker";
import { failWithNetworkError } from "../support/fakeApi";
import { renderWithApp } from "../support/renderWithApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { name: "My résumé.pdf", size: 1000, uri: "file:///cache/resume.pdf" };
const RESUME = {
  id: "resume-1",
  fileName: ASSET.name,
  status: "parsed",
  createdAt: "2027-01-05T12:00:00Z",
};
const UPLOAD_API = {
  "GET /resumes": { items: [] },
  "POST /resumes": { ...RESUME, status: "uploaded" },
  "GET /resumes/resume-1": RESUME,
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: false, assets: [ASSET] });
});

describe("the upload screen", () => {
  test("a phone's file is sent by its URI, always with a type", async () => {
    const { formPart } = await pickResumeFile();

    expect(formPart).toEqual({
      uri: ASSET.uri,
      name: ASSET.name,
      type: "application/octet-stream",
    });
  });

  test("a parsed file opens the review", async () => {
    const { onNavigate } = await renderWithApp(ResumeUploadScreen, { api: UPLOAD_API });

    await pressButton("Choose a file");

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith("ResumeReview", { resumeId: RESUME.id }),
    );
  });

  test("a file over 5 MB is not sent", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, size: MAX_RESUME_BYTES + 1 }] });
    const { api } = await renderWithApp(ResumeUploadScreen, { api: UPLOAD_API });

    await pressButton("Choose a file");
    await screen.findByText("File too large (max 5 MB)");

    expect(api.getRequests("POST /resumes")).toEqual([]);
  });

  test("an interrupted upload is retried with the same file", async () => {
    const { api } = await renderWithApp(ResumeUploadScreen, {
      api: { ...UPLOAD_API, "POST /resumes": failWithNetworkError },
    });
    await pressButton("Choose a file");

    await pressButton("Try again");

    await waitFor(() => expect(api.getRequests("POST /resumes")).toHaveLength(2));
  });

  test("leaving the screen deletes the picker's copy of the file", async () => {
    const { services } = await renderWithApp(ResumeUploadScreen, { api: UPLOAD_API });

    screen.unmount();

    expect(services.deletePickedFiles).toHaveBeenCalledTimes(1);
  });

  test("a failed parse can be retried", async () => {
    const { api } = await renderWithApp(ResumeUploadScreen, {
      params: { resumeId: RESUME.id },
      api: { "GET /resumes/resume-1": { ...RESUME, status: "failed", error: "No text found" } },
    });
    await screen.findByText("No text found");
    Object.assign(api.handlers, UPLOAD_API, { "POST /resumes/resume-1/retry": RESUME });

    await pressButton("Try again");

    expect(await screen.findByText("Ready for you to check")).toBeOnTheScreen();
  });
});

describe("the resume list", () => {
  const LIST_API = { "GET /resumes": { items: [RESUME] }, "DELETE /resumes/resume-1": {} };

  test("a free user's second resume opens the upgrade sheet", async () => {
    await renderWithApp(<ResumeList />, { api: LIST_API });

    await pressButton("Add a resume");

    expect(await screen.findByText(PLAN_LIMIT_MESSAGES.resumes)).toBeOnTheScreen();
  });

  test("deleting a resume also clears its draft", async () => {
    await accountStore.set("draft.resumeReview.resume-1", { excel: { level: 90 } });
    await renderWithApp(<ResumeList />, { api: LIST_API });

    await pressButton(`Delete ${ASSET.name}`);
    await pressButton("Delete resume");
    await screen.findByText("Resume deleted");

    expect(accountStore.get("draft.resumeReview.resume-1")).toBeUndefined();
  });
});

describe("a cached analysis that can't be refetched", () => {
  const QUOTE = "Built the weekly report in Excel";

  function ListWithQuote() {
    return (
      <>
        <Text>{useAnalysis("analysis-1").data?.quote}</Text>
        <ResumeList />
      </>
    );
  }

  async function renderQuote() {
    const app = await renderWithApp(ListWithQuote, {
      api: {
        "GET /resumes": { items: [RESUME] },
        "DELETE /resumes/resume-1": {},
        "GET /analysis/analysis-1": { quote: QUOTE },
      },
    });
    await screen.findByText(QUOTE);
    app.api.handlers["GET /analysis/analysis-1"] = failWithNetworkError;
    return app;
  }

  test("loses the quotes of a deleted resume", async () => {
    await renderQuote();

    await pressButton(`Delete ${ASSET.name}`);
    await pressButton("Delete resume");
    await screen.findByText("Resume deleted");

    expect(screen.queryByText(QUOTE)).toBeNull();
  });

  test("loses the quotes of a resume that was deleted on another device", async () => {
    const { api, queryClient } = await renderQuote();
    api.handlers["GET /resumes"] = { items: [] };

    await act(() => queryClient.invalidateQueries({ queryKey: ["resumes"] }));

    expect(queryClient.getQueryData(["analyses", "analysis-1"])).toBeUndefined();
  });
});
