import { api } from "./api";

export const fetchMarket = ({ kind, name, region }) =>
  api.get("/market", { params: { skill: name, kind, region } });
