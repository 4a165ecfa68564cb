/* Set on body, so that these override the variables of both the light and the dark admin theme. */
body {
  --accent: #f5f4f1;
  --header-bg: #17181a;
  --header-color: #f5f4f1;
  --breadcrumbs-bg: #2c2e32;
  --breadcrumbs-fg: #c9c8c4;
  --button-bg: #44474d;
  --button-hover-bg: #2c2e32;
  --default-button-bg: #c6ff3d;
  --default-button-hover-bg: #b2ec27;
}

#site-name {
  padding-left: 36px;
  background: url("mark.svg") left center / 30px no-repeat;
}

body .submit-row input.default {
  color: #17181a;
}

#id_title,
#id_keywords {
  width: min(40em, 100%);
}
