{% from "controls.html" import render_checkboxes %}
{{ render_checkboxes(field.id, field.label, field.choices, data or []) }}
{% include "fields/form/_error.html" %}
