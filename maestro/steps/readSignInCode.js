/* global http, json, output */
const url = `http://localhost:8000/dev/sign-in-code?email=${encodeURIComponent(output.email)}`;
output.code = json(http.get(url).body);
