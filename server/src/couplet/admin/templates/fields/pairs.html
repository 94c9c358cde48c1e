{% for label, text in data %}
  <div class="py-1 wrapped-text"><div class="text-secondary small">{{ label }}</div><bdi>{{ text }}</bdi></div>
{% endfor %}
