import { annotate } from "./en/annotate";
import { auth } from "./en/auth";
import { billing } from "./en/billing";
import { camera } from "./en/camera";
import { catalog } from "./en/catalog";
import { comments } from "./en/comments";
import { common } from "./en/common";
import { compose } from "./en/compose";
import { designers } from "./en/designers";
import { dilemma } from "./en/dilemma";
import { errors } from "./en/errors";
import { home } from "./en/home";
import { notifications } from "./en/notifications";
import { poll } from "./en/poll";
import { profile } from "./en/profile";
import { reports } from "./en/reports";
import { reputation } from "./en/reputation";
import { requests } from "./en/requests";
import { search } from "./en/search";
import { settings } from "./en/settings";
import { uploads } from "./en/uploads";

export const en = {
  common,
  catalog,
  errors,
  auth,
  home,
  search,
  profile,
  settings,
  notifications,
  compose,
  camera,
  uploads,
  dilemma,
  poll,
  comments,
  requests,
  billing,
  annotate,
  reports,
  reputation,
  designers,
};
