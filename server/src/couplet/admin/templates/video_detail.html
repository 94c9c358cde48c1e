{% extends "detail.html" %}

{% block detail_title %}<h2 class="card-title" dir="auto">{{ obj.title }}</h2>{% endblock %}
