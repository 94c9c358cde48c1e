/* The app's colours, as Tabler's variables. */
html:root {
  --tblr-primary: #b93c26;
  --tblr-primary-rgb: 185, 60, 38;
  --tblr-primary-darken: #a03320;
  --tblr-link-color: #b93c26;
  --tblr-link-color-rgb: 185, 60, 38;
  --tblr-link-hover-color: #a03320;
  --tblr-link-hover-color-rgb: 160, 51, 32;
  --tblr-body-bg: #f4f3f0;
  --tblr-body-color: #17181c;
  --tblr-secondary: #5f626b;
  --tblr-secondary-rgb: 95, 98, 107;
  --tblr-muted: #5f626b;
  --tblr-muted-rgb: 95, 98, 107;
  --tblr-font-sans-serif: system-ui, sans-serif;
}

.wordmark,
.brand-link:hover {
  text-decoration: none;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 0.625rem;
  font-size: 1.25rem;
  font-weight: 700;
}

.navbar-brand .wordmark {
  color: #f4f3f0;
}

/* The library's breadcrumbs repeat the sidebar. */
.breadcrumb {
  display: none;
}

.wrapped-text {
  min-width: 12rem;
  white-space: normal;
  overflow-wrap: anywhere;
}

td a[data-sa-is-row-action] {
  padding: 0.375rem 0.5rem;
}
