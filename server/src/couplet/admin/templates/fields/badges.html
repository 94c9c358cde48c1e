{% for label in data %}<span class="badge me-1 text-body">{{ label }}</span>{% endfor %}
