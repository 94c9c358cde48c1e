{% extends "@core/layout.html" %}

{# The library's own block loads a font from another host. #}
{% block fonts %}{% endblock %}

{% block title %}<title>{% if title %}{{ title }} · {% endif %}Couplet</title>{% endblock %}

{% block head %}<link rel="stylesheet" href="{{ static_url(request, 'couplet.css') }}">{% endblock %}

{% block brand %}{% include "wordmark.html" %}{% endblock %}

{% block header %}<h1>{{ title }}</h1>{% endblock %}
