<span class="text-secondary">None</span>
