{% set colors = {"Done": "green", "Pending": "blue", "Skipped": "yellow", "Failed": "red"} %}
<span class="status-dot status-{{ colors.get(data, 'secondary') }} me-2"></span>{{ data }}
