// Goals and the coach through the API. `api` is the agent of a signed-in user.
import { addYears } from "date-fns/addYears";
import { format } from "date-fns/format";

export function buildGoal(fields) {
  return {
    title: "Move into analytics",
    targetRole: "Data Scientist",
    targetDate: format(addYears(new Date(), 3), "yyyy-MM-dd"),
    ...fields,
  };
}

export async function createGoal(api, fields) {
  const { body } = await api.post("/goals").send(buildGoal(fields)).expect(201);
  return body;
}

/** Needs a premium user with a saved resume. */
export async function createPredictedGoal(api, fields) {
  const { id } = await createGoal(api, fields);
  const { body } = await api.post(`/goals/${id}/trajectories`).expect(200);
  return body;
}

export function sendCoachMessage(api, text = "What should I learn first?") {
  return api.post("/coach").send({ text });
}

export function sendCoachMessages(api, messageCount) {
  return Promise.all(Array.from({ length: messageCount }, () => sendCoachMessage(api)));
}
