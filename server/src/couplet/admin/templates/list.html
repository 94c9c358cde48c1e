{% extends "@core/list.html" %}

{% block list_empty scoped %}{{ view.empty_message }}{% endblock %}
