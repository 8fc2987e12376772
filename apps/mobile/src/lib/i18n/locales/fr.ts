import type { en } from "./en";
import { annotate } from "./fr/annotate";
import { auth } from "./fr/auth";
import { billing } from "./fr/billing";
import { camera } from "./fr/camera";
import { catalog } from "./fr/catalog";
import { comments } from "./fr/comments";
import { common } from "./fr/common";
import { compose } from "./fr/compose";
import { designers } from "./fr/designers";
import { dilemma } from "./fr/dilemma";
import { errors } from "./fr/errors";
import { home } from "./fr/home";
import { notifications } from "./fr/notifications";
import { poll } from "./fr/poll";
import { profile } from "./fr/profile";
import { reports } from "./fr/reports";
import { reputation } from "./fr/reputation";
import { requests } from "./fr/requests";
import { search } from "./fr/search";
import { settings } from "./fr/settings";
import { uploads } from "./fr/uploads";

export const fr: typeof en = {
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
