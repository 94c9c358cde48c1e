{% extends "layout.html" %}
{% from "controls.html" import render_error %}
{% set title = "Sign in" %}

{% block sidebar %}{% endblock %}
{% block header %}{% endblock %}

{% block content %}
  <main class="container-tight py-6">
    <div class="text-center mb-4">{% include "wordmark.html" %}</div>
    <form class="card card-md" method="post" action="{{ url_for('admin:login') }}">
      <div class="card-body">
        {{ csrf_input(request) }}
        <h1 class="h2">{{ "Check your email" if is_code_step else "Curator sign-in" }}</h1>
        {{ render_error(error) }}
        {% if is_code_step %}
          <p class="text-secondary">If {{ email }} is a curator's address, a six-digit code is on its way.</p>
          <input type="hidden" name="email" value="{{ email }}">
          <label class="form-label" for="code">Code</label>
          <input class="form-control" id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
                 required autofocus>
          <button class="btn btn-primary w-100 mt-3">Sign in</button>
          <a class="d-block text-center mt-3" href="{{ url_for('admin:login') }}">Ask for a new code</a>
        {% else %}
          <p class="text-secondary">We'll email you a code to sign in with.</p>
          <label class="form-label" for="email">Email</label>
          <input class="form-control" id="email" name="email" type="email" value="{{ email }}" autocomplete="email"
                 required autofocus>
          <button class="btn btn-primary w-100 mt-3">Send code</button>
        {% endif %}
      </div>
    </form>
  </main>
{% endblock %}
