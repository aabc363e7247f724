import { ACHIEVEMENTS } from "@stepwell/rules/achievements.js";
import { XP_BY_EVENT_TYPE } from "@stepwell/rules/progress.js";
import { format } from "date-fns/format";
import { describe, expect, test } from "vitest";
import { recordEvent } from "../../src/modules/progress/progress.service.js";
import { completeAssessment, createCertification, fetchMe } from "../support/learning.js";
import { createAnalysis } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();

function recordEvents(user, events) {
  return Promise.all(events.map((event) => recordEvent(backend.context, user.id, event)));
}

function buildEvents(count, type) {
  return Array.from({ length: count }, (_value, index) => ({ type, key: String(index) }));
}

function buildSteps(count, intervalDays) {
  return buildEvents(count, "step").map((event, index) => ({
    ...event,
    localDate: format(new Date(2030, 0, 1 + index * intervalDays), "yyyy-MM-dd"),
  }));
}

/** Returns events of which the last one reaches the achievement's target. */
function buildEarningEvents({ metric, target }) {
  if (metric === "streak") return buildSteps(target, 1);
  if (metric === "learningDays") return buildSteps(target, 2);
  if (metric === "xp") return buildEvents(target / XP_BY_EVENT_TYPE.certification, "certification");
  if (metric === "bestScore") {
    return [target - 10, target].map((value) => ({
      type: "assessment",
      key: String(value),
      value,
    }));
  }
  return buildEvents(target, metric);
}

async function listEarnedCodes(api) {
  const { body } = await api.get("/achievements").expect(200);
  return body.items.filter((item) => item.earnedAt).map((item) => item.code);
}

describe("achievements", () => {
  test("a new user has 25, all locked", async () => {
    const { api } = await backend.signIn();
    const { body } = await api.get("/achievements").expect(200);
    expect(body.items).toMatchObject(Array(25).fill({ earnedAt: null, progress: 0 }));
  });

  test.each(ACHIEVEMENTS)("$title is earned at its target and not before", async (achievement) => {
    const { api, user } = await backend.signIn();
    const events = buildEarningEvents(achievement);
    await recordEvents(user, events.slice(0, -1));
    expect(await listEarnedCodes(api)).not.toContain(achievement.code);
    await recordEvents(user, events.slice(-1));
    expect(await listEarnedCodes(api)).toContain(achievement.code);
  });

  test("parallel events reach a target together", async () => {
    const { api, user } = await backend.signIn();
    await recordEvents(user, buildEvents(5, "analysis"));
    expect(await listEarnedCodes(api)).toContain("analysis-5");
  });

  test("each feature records the event for its first achievement", async () => {
    const { api } = await backend.signInPremium();
    await createAnalysis(api);
    await completeAssessment(api, "sql", 8);
    await createCertification(api);
    expect(await listEarnedCodes(api)).toEqual([
      "resume-1",
      "analysis-1",
      "assessment-1",
      "bestScore-80",
      "certification-1",
    ]);
  });

  test("a badge is new until it is marked as seen", async () => {
    const { api } = await backend.signIn();
    await createCertification(api);
    expect((await fetchMe(api)).newBadgeCodes).toEqual(["certification-1"]);
    await api
      .post("/achievements/seen")
      .send({ codes: ["certification-1"] })
      .expect(204);
    expect(await fetchMe(api)).toMatchObject({ badgeCount: 1, newBadgeCodes: [] });
  });
});

describe("the streak in GET /me", () => {
  test("is joined by a day that syncs late", async () => {
    backend.clock.setTime("2030-01-03T12:00:00Z");
    const { api, user } = await backend.signIn();
    const [first, second, third] = buildSteps(3, 1);
    await recordEvents(user, [first, third]);
    await recordEvents(user, [second]);
    expect(await fetchMe(api)).toMatchObject({
      streakCurrent: 3,
      streakBest: 3,
      lastLearnDate: "2030-01-03",
    });
  });

  test.each([
    ["2030-01-04T11:00:00Z", 2],
    ["2030-01-04T12:00:00Z", 0],
  ])("that ended on 2 January is, at %s, %i", async (time, streakCurrent) => {
    backend.clock.setTime(time);
    const { api, user } = await backend.signIn();
    await recordEvents(user, buildSteps(2, 1));
    expect(await fetchMe(api)).toMatchObject({ streakCurrent, streakBest: 2 });
  });
});
